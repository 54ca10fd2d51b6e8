import { Linking } from 'react-native';

export type Channel = 'tel' | 'sms' | 'mailto';

/** Whatever was typed stays an address: it cannot add a subject, a recipient or a dialling code. */
const cleaned = (channel: Channel, address: string) =>
  channel === 'mailto' ? encodeURIComponent(address).replace('%40', '@') : address.replace(/[^+\d]/g, '');

/** Opens the device's own app for a call, a text or an e-mail. */
export async function contact(channel: Channel, address: string): Promise<void> {
  await Linking.openURL(`${channel}:${cleaned(channel, address)}`).catch(() => {
    throw new Error(`This device has no app to reach ${address} with.`);
  });
}
