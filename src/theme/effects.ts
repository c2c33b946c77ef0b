export const SPRING = { damping: 17, stiffness: 190, mass: 0.8 };

export const FADE_DURATION_MS = 240;

/** Only floating controls cast a shadow. */
export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)' };
