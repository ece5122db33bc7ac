import { execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import type { Server } from 'node:http';
import path from 'node:path';
import express from 'express';

import { createPageServer } from '../dev/preview/createPageServer';

/** Builds the preview in production mode and serves it. Metro reports to stderr. */
export function startPreviewBuild(port: number): Server {
  const outputDirectory = `build/preview/${port}`;
  // The path that index.html requests from Metro.
  const bundlePath = `${outputDirectory}/dev/preview/index.bundle`;

  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execSync(
    'react-native bundle --config dev/preview/metro.config.js --platform web --dev false --minify false ' +
      `--entry-file dev/preview/index.tsx --bundle-output ${bundlePath} --assets-dest ${outputDirectory}`,
    { stdio: ['ignore', process.stderr, process.stderr] },
  );

  return createPageServer().use(express.static(outputDirectory)).listen(port, '127.0.0.1');
}
