export interface ImagePaths {
  getArtworkPath: (slideIndex: number) => string;
  getPhotoPath: (photoId: string) => string;
  getBackdropPath: (photoId: string) => string;
  getCaptionPath: (photoId: string) => string;
}

/** Names the images of one video inside `directory`. */
export function createImagePaths(directory: string): ImagePaths {
  return {
    getArtworkPath: slideIndex => `${directory}/slide-${slideIndex}.png`,
    getPhotoPath: photoId => `${directory}/${photoId}.jpg`,
    getBackdropPath: photoId => `${directory}/${photoId}.bmp`,
    getCaptionPath: photoId => `${directory}/${photoId}.png`,
  };
}
