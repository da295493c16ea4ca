/** The lamp on a 24 × 24 canvas. The app icon is generated from it too. */
export const LAMP_FRAME_PATH = "M12 1.5v3M6 8.5l6-4 6 4zM7.5 8.5 9 19h6l1.5-10.5M9.8 22h4.4";
export const LAMP_FLAME_PATH =
  "M12 11c1.1 1.3 1.6 2.4 1.6 3.4a1.6 1.8 0 0 1-3.2 0c0-1 .5-2.1 1.6-3.4z";
