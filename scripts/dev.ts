import concurrently from 'concurrently';

const previewPort = process.env.PREVIEW_PORT ?? '8090';

console.log(`Preview: http://127.0.0.1:${previewPort}/preview (the first load builds the bundle)`);

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/server/main.ts' },
    {
      name: 'preview',
      command: `react-native start --config dev/preview/metro.config.js --host 127.0.0.1 --port ${previewPort} --no-interactive`,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
