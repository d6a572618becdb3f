import licenses from '../../../assets/licenses.json';
import {CellGroup} from '../../components/cells/cell_group';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {LicenseCell} from '../../components/settings/license_cell';

export function LicensesScreen() {
  return (
    <ScrollScreen>
      <CellGroup hasIcons={false}>
        {licenses.map(entry => (
          <LicenseCell key={entry.name} {...entry} />
        ))}
      </CellGroup>
    </ScrollScreen>
  );
}
