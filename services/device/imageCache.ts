/** The photos and signatures that the image component has downloaded. */
export interface ImageCache {
  /** Never rejects. */
  clear(): Promise<unknown>;
}
