import { MAX_PHOTO_DIMENSION_PIXELS } from '../../../src/platform/photos';

const SCENE_WIDTH = 400;
const SCENE_HEIGHT = 300;

const FLOODED_ROAD_LAYERS = [
  { color: '#B6C4D6', path: 'M0 0H400V300H0Z' },
  { color: '#6B8777', path: 'M0 140 80 90l65 42 90-55 165 70V300H0Z' },
  { color: '#566173', path: 'M170 142h55l75 72H92Z' },
  { color: '#8A9DB3', path: 'M0 188q45-16 95 0t100 0 100 0 105 0V300H0Z' },
];

export function createSamplePhoto(): Promise<Blob> {
  const scale = MAX_PHOTO_DIMENSION_PIXELS / SCENE_WIDTH;
  const canvas = new OffscreenCanvas(SCENE_WIDTH * scale, SCENE_HEIGHT * scale);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The browser has no 2D canvas context.');
  }
  context.scale(scale, scale);
  for (const { color, path } of FLOODED_ROAD_LAYERS) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
