import { getThumbnailCrop } from './thumbnailCrop';

const IMAGE = { width: 2000, height: 1000 };

describe('getThumbnailCrop', () => {
  it('puts the pin at the centre of the square', () => {
    const { x, y, width, height } = getThumbnailCrop(IMAGE, { x: 0.25, y: 0.5 }, 100);

    expect([x + 0.25 * width, y + 0.5 * height]).toEqual([50, 50]);
  });

  it('keeps the square covered for a pin in a corner', () => {
    const { x, y, width } = getThumbnailCrop(IMAGE, { x: 1, y: 0 }, 100);

    expect({ right: x + width, top: y }).toEqual({ right: 100, top: 0 });
  });
});
