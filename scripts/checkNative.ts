import { checkAndroidResources } from './native/checkAndroidResources';
import { checkAndroidStrings } from './native/checkAndroidStrings';
import { checkDocumentFields } from './native/checkDocumentFields';
import { checkIosStrings } from './native/checkIosStrings';
import { checkKotlinSyntax } from './native/checkKotlinSyntax';
import { checkModuleSpec } from './native/checkModuleSpec';
import { checkObjectiveCSelectors } from './native/checkObjectiveCSelectors';
import { checkPropertyLists } from './native/checkPropertyLists';
import { checkSharedConstants } from './native/checkSharedConstants';
import { checkSwiftSyntax } from './native/checkSwiftSyntax';
import { checkXcodeProject } from './native/checkXcodeProject';

/** Returns the problems found. Paths are relative to the repository root. */
type Check = () => string[] | Promise<string[]>;

const CHECKS: Check[] = [
  checkKotlinSyntax,
  checkAndroidResources,
  checkAndroidStrings,
  checkSwiftSyntax,
  checkXcodeProject,
  checkPropertyLists,
  checkIosStrings,
  checkModuleSpec,
  checkObjectiveCSelectors,
  checkDocumentFields,
  checkSharedConstants,
];

async function collectProblems(check: Check): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [String(error)];
  }
}

async function runChecks(): Promise<void> {
  for (const check of CHECKS) {
    const problems = await collectProblems(check);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${check.name}`);
    problems.forEach(problem => console.log(`  ${problem}`));
    if (problems.length > 0) process.exitCode = 1;
  }
}

void runChecks();
