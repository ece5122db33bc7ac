const fs = require('node:fs');
const path = require('node:path');
const express = require('express');

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const FONT_FILES = {
  '/Inter.woff2': require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  '/Ionicons.ttf': require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

/** Serves everything but the bundle, which comes from Metro or from a static build. */
function createPageServer() {
  const server = express();

  server.get('/', (_request, response) => response.redirect('/preview'));
  server.get('/preview', (_request, response) => {
    const html = fs.readFileSync(path.join(PUBLIC_DIRECTORY, 'index.html'), 'utf8');
    response.send(html.replace('{{FAKE_SHLINK_PORT}}', process.env.FAKE_SHLINK_PORT ?? ''));
  });
  for (const [urlPath, filePath] of Object.entries(FONT_FILES)) {
    server.get(urlPath, (_request, response) => response.sendFile(filePath, { dotfiles: 'allow' }));
  }
  return server.use(express.static(PUBLIC_DIRECTORY));
}

module.exports = { createPageServer };
