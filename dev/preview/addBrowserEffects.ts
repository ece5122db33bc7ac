import type { DeviceServices } from '../../src/types/deviceServices';
import { showSystemNotice } from './showSystemNotice';

function createFileUrl(content: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}

/** A browser cannot capture arbitrary elements, so the image is the view's first SVG drawing. */
function showSavedImage(view: unknown): void {
  const drawing = view instanceof Element ? view.querySelector('svg') : null;
  if (!drawing) return;
  const url = createFileUrl(new XMLSerializer().serializeToString(drawing), 'image/svg+xml');
  showSystemNotice({ message: 'Photo library: 1 new image', url, fileName: 'image.svg' });
}

/** The stand-ins only record calls. The returned services also make each result visible to a person. */
export function addBrowserEffects(services: DeviceServices): DeviceServices {
  const { clipboard, lifecycle, linking, photoLibrary, sharing } = services;

  return {
    ...services,
    clipboard: {
      ...clipboard,
      writeText: text => {
        clipboard.writeText(text);
        // The browser refuses without permission or focus; the stand-in has the text either way.
        navigator.clipboard.writeText(text).catch(() => undefined);
      },
    },
    lifecycle: {
      ...lifecycle,
      closeShareSheet: () => {
        lifecycle.closeShareSheet();
        showSystemNotice({ message: 'A phone would now return to the sharing app.' });
      },
    },
    linking: {
      ...linking,
      openUrl: async url => {
        await linking.openUrl(url);
        showSystemNotice({ message: `Browser: ${url}`, url });
      },
    },
    sharing: {
      shareUrl: async url => {
        await sharing.shareUrl(url);
        showSystemNotice({ message: `Share sheet: ${url}`, url });
      },
      shareFile: async file => {
        await sharing.shareFile(file);
        const url = createFileUrl(file.content, file.mimeType);
        showSystemNotice({ message: `Share sheet: ${file.fileName}`, url, fileName: file.fileName });
      },
    },
    photoLibrary: {
      saveViewImage: async viewRef => {
        const result = await photoLibrary.saveViewImage(viewRef);
        if (result === 'saved') showSavedImage(viewRef.current);
        return result;
      },
    },
  };
}
