export interface Progress {
  processedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}
