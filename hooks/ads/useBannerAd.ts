import { useEffect, useState, type ComponentType } from 'react';

import { useServices } from '@/hooks/app/useServices';

interface BannerAd {
  View: ComponentType;
}

/** Requests a banner only while online. Returns `null` offline, while loading and on failure. */
export function useBannerAd(): BannerAd | null {
  const { addNetworkListener, loadBannerAd } = useServices();
  const [isOnline, setIsOnline] = useState(false);
  const [ad, setAd] = useState<BannerAd | null>(null);

  useEffect(() => addNetworkListener(setIsOnline), [addNetworkListener]);

  useEffect(() => {
    if (!isOnline) return;
    loadBannerAd().then(
      (View) => setAd(View && { View }),
      () => setAd(null),
    );
  }, [isOnline, loadBannerAd]);

  return isOnline ? ad : null;
}
