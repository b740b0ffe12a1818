import { Linking, Platform } from 'react-native';
import { links } from '../../src/services/device/links';

const failToOpen = (os: 'ios' | 'android', hasApp: boolean) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open'));
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(hasApp);
};

test("cancelling iOS's call prompt is not a failure", async () => {
  failToOpen('ios', true);
  await expect(links.open('tel:+15550100')).resolves.toBeUndefined();
});

test.each([
  { os: 'ios', url: 'tel:+15550100', hasApp: false },
  { os: 'ios', url: 'mailto:ada@example.com', hasApp: true },
  { os: 'android', url: 'tel:+15550100', hasApp: true },
] as const)(
  '$os reports that $url did not open',
  async ({ os, url, hasApp }) => {
    failToOpen(os, hasApp);
    await expect(links.open(url)).rejects.toThrow('Unable to open');
  },
);
