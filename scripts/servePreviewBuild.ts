import { execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import express from 'express';

import { createPageServer } from '../dev/preview/createPageServer';

const port = Number(process.argv[2]);
if (!Number.isInteger(port))
  throw new Error(`The port argument must be an integer, received ${process.argv[2]}`);

const outputDirectory = `build/preview/${port}`;
// The path that index.html requests from Metro.
const bundlePath = `${outputDirectory}/dev/preview/index.bundle`;

mkdirSync(path.dirname(bundlePath), { recursive: true });
execSync(
  'react-native bundle --config dev/preview/metro.config.js --platform web --dev false --minify false ' +
    `--entry-file dev/preview/index.tsx --bundle-output ${bundlePath} --assets-dest ${outputDirectory}`,
  { stdio: 'inherit' },
);

createPageServer().use(express.static(outputDirectory)).listen(port, '127.0.0.1');
