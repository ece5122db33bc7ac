import type { RedirectRule } from '../../types/redirectRules';

/** The order of a rule's conditions has no meaning. */
function serializeRule({ longUrl, conditions }: RedirectRule): string {
  const serializedConditions = conditions.map(({ type, matchKey, matchValue }) =>
    JSON.stringify([type, matchKey, matchValue]),
  );
  return JSON.stringify([longUrl, serializedConditions.sort()]);
}

export function isSameRule(first: RedirectRule, second: RedirectRule): boolean {
  return serializeRule(first) === serializeRule(second);
}

export function isSameRuleList(first: RedirectRule[], second: RedirectRule[]): boolean {
  return first.map(serializeRule).join() === second.map(serializeRule).join();
}

export function moveRule(rules: RedirectRule[], fromIndex: number, toIndex: number): RedirectRule[] {
  const movedRules = [...rules];
  movedRules.splice(toIndex, 0, ...movedRules.splice(fromIndex, 1));
  return movedRules;
}

/** Replaces the rule at `ruleIndex`, or appends `rule` if `ruleIndex` is `null`. */
export function upsertRule(
  rules: RedirectRule[],
  ruleIndex: number | null,
  rule: RedirectRule,
): RedirectRule[] {
  return ruleIndex === null
    ? [...rules, rule]
    : rules.map((item, index) => (index === ruleIndex ? rule : item));
}
