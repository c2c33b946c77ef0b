/** The illustrations that the preview shares into the app. */
export const SHARED_PHOTO_NAMES = ['kite.jpg', 'beach.jpg', 'pier.jpg'];
