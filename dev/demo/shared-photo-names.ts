/** The illustrations that the preview shares into the app. */
export const SHARED_PHOTO_NAMES = ['kite.jpg', 'beach.jpg', 'pier.jpg'];

/** An unchanged copy of a photo that the demo story has. */
export const STORED_PHOTO_NAME = 'stored.jpg';
