/** Simulates termination of the app. All storages of one device share one limit. */
export interface WriteLimit {
  stopAfterWrites: (writeCount: number) => void;
  /** Counts one write, and returns `false` if the app would no longer be running. */
  admitWrite: () => boolean;
}

export function createWriteLimit(): WriteLimit {
  let remainingWriteCount = Infinity;

  return {
    stopAfterWrites: writeCount => {
      remainingWriteCount = writeCount;
    },
    admitWrite: () => {
      remainingWriteCount -= 1;
      return remainingWriteCount >= 0;
    },
  };
}
