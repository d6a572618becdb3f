// Checks the iOS and Android projects as far as is possible without their SDKs.
import {checkAndroidProject} from './native_checks/android_project.mjs';
import {checkIosProject} from './native_checks/ios_project.mjs';
import {checkKotlin} from './native_checks/kotlin.mjs';
import {printSummary} from './native_checks/report.mjs';
import {checkSharedNames} from './native_checks/shared_names.mjs';
import {checkSwift} from './native_checks/swift.mjs';

checkSwift();
checkIosProject();
checkAndroidProject();
checkSharedNames();
checkKotlin();
printSummary();
