import { findElements } from './dom.js';

/** A thumbnail looks soft when each of its pixels covers more device pixels than this. */
const MAX_THUMBNAIL_MAGNIFICATION = 1.4;

/** @param {HTMLImageElement} image */
async function upgradeThumbnail(image) {
  await image.decode();
  const magnification = (image.width * devicePixelRatio) / image.naturalWidth;
  if (magnification <= MAX_THUMBNAIL_MAGNIFICATION) return;
  const displayImage = Object.assign(new Image(), { src: image.dataset.displaySrc });
  await displayImage.decode();
  image.src = displayImage.src;
}

/**
 * Replaces the thumbnails on screen with the display rendition, which is about eight times as
 * large. One loads at a time, so that a slow connection still delivers the other thumbnails.
 */
export function upgradeVisibleThumbnails() {
  /** @type {Set<HTMLImageElement>} */
  const visibleImages = new Set();
  let isUpgrading = false;

  const observer = new IntersectionObserver(async (entries) => {
    for (const { target, isIntersecting } of entries) {
      if (!(target instanceof HTMLImageElement)) continue;
      if (isIntersecting) visibleImages.add(target);
      else visibleImages.delete(target);
    }
    if (isUpgrading) return;
    isUpgrading = true;
    // The iteration also visits the images that are added while it waits.
    for (const image of visibleImages) {
      observer.unobserve(image);
      // If the upgrade fails, the thumbnail stays.
      await Promise.allSettled([upgradeThumbnail(image)]);
      visibleImages.delete(image);
    }
    isUpgrading = false;
  });
  for (const image of findElements('[data-display-src]', HTMLImageElement)) observer.observe(image);
}
