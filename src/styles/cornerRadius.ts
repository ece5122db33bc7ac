export const cornerRadius = {
  input: 12,
  group: 16,
  sheet: 24,
  full: 999,
} as const;
