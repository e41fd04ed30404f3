/** The municipalities of the demo, each with a position near its town hall. */
export const SALON = { id: '13103', position: { lat: 43.6405, lng: 5.0989 } };
export const BERRE = { id: '13014', position: { lat: 43.4757, lng: 5.1681 } };
export const PELISSANNE = { id: '13069', position: { lat: 43.6313, lng: 5.1503 } };

/** Marseille, which is outside the territory. */
export const OUTSIDE_POSITION = { lat: 43.2965, lng: 5.3698 };
