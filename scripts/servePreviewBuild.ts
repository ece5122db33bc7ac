import { startPreviewBuild } from './startPreviewBuild';

const port = Number(process.argv[2]);
if (!Number.isInteger(port))
  throw new Error(`The port argument must be an integer, received ${process.argv[2]}`);

startPreviewBuild(port);
