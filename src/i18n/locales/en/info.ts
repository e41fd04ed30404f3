import type { info as fr } from '../fr/info';

export const info: typeof fr = {
  documentKind: 'Risk document',
  openDocument: 'Open the document',
  openInBrowser: 'Open in the browser',
  images: 'Images',
  enlargeImage: 'enlarge the image',
  notices: 'Town hall notices',
  empty: {
    title: 'No information yet',
    message:
      'The town hall’s documents and notices will appear here. The reflex sheets are on Home.',
  },
  downloading: 'Downloading… The file will stay available offline.',
  downloadFailed: 'A connection is needed the first time you open it.',
  documentUnavailable: 'Document unavailable',
  imageUnavailable: 'Image unavailable',
  unreadable: { title: 'Unreadable document', message: 'Vigie cannot display this file.' },
};
