export const SUCCEEDED = { ok: true, value: undefined } as const;
export const CANCELLED = { ok: false, error: { kind: 'cancelled' } } as const;
