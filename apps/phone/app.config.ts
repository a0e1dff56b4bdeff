import type { ConfigContext } from 'expo/config';

const purchaseServer = { url: process.env.PURCHASE_SERVER_URL, publicKey: process.env.PURCHASE_PUBLIC_KEY };

export default ({ config }: ConfigContext) => ({ ...config, extra: { purchaseServer } });
