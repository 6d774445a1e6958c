/** La Marsa, Tunisia, where the demo brands have their stores. */
export const DEMO_POSITION = { lat: 36.878, lng: 10.325 };
