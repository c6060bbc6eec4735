// What can be checked with neither the Android SDK nor Xcode. Run `npm run bundle` first.
import './phoneChecks/linking';
import './phoneChecks/android';
import './phoneChecks/ios';
import './phoneChecks/releaseBundles';
