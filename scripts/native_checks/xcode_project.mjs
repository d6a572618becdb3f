import assert from 'node:assert/strict';
import path from 'node:path';

import {parse} from '@bacons/xcode/json';

import {readText} from './project_files.mjs';

const {objects} = parse(readText('ios/Paperpin.xcodeproj/project.pbxproj'));

/** Returns the path of a file or group, relative to the repository. */
function resolvePath(objectId) {
  const parentId = Object.keys(objects).find(id =>
    objects[id].children?.includes(objectId),
  );
  const parentPath = parentId ? resolvePath(parentId) : 'ios';
  return path.join(parentPath, objects[objectId].path ?? '');
}

function readBuildPhase(phaseId) {
  const {isa, name, files} = objects[phaseId];
  return {
    name: name ?? isa,
    filePaths: files.map(fileId => resolvePath(objects[fileId].fileRef)),
  };
}

export function readTarget(targetName) {
  const target = Object.values(objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  );
  assert(target, `The project has no target named ${targetName}`);
  const {buildConfigurations} = objects[target.buildConfigurationList];
  return {
    phases: target.buildPhases.map(readBuildPhase),
    configurations: buildConfigurations.map(id => objects[id].buildSettings),
    dependencyNames: target.dependencies.map(
      id => objects[objects[id].target].name,
    ),
  };
}

export function listPhaseFiles(targetName, phaseName) {
  return readTarget(targetName)
    .phases.filter(phase => phase.name === phaseName)
    .flatMap(phase => phase.filePaths);
}
