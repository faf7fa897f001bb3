/** The rig's own router, which its units have joined. */
export const ROUTER = { ssid: 'Camper', password: 'open road' };
/** Open, and stuck behind a sign-in page. */
const CAMPSITE = 'Campsite guest';

export const NETWORKS = [
  { ssid: ROUTER.ssid, rssi: -42, secured: true },
  { ssid: CAMPSITE, rssi: -68, secured: false },
  { ssid: 'Pitch 14', rssi: -81, secured: true },
];

export function joinWifi(ssid: string, password: string) {
  if (!NETWORKS.some((network) => network.ssid === ssid)) return 'noSuchNetwork';
  if (ssid === CAMPSITE) return 'noInternet';
  return ssid === ROUTER.ssid && password === ROUTER.password ? 'online' : 'wrongPassword';
}
