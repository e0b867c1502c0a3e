import { useEffect } from 'react';
import { SECOND_MS } from '@domain/duration';
import { createObservable, useObservable } from '../observable';
import './systemUi.css';

const NOTIFICATION_DURATION_MS = 4 * SECOND_MS;
const SMS_DURATION_MS = 15 * SECOND_MS;

interface BannerContent {
  title: string;
  body: string;
  /** A banner without it is an SMS: it stays long enough to copy, and lets taps through. */
  onPress?: () => void;
}

const activeBanner = createObservable<BannerContent | null>(null);

export function showSystemBanner(content: BannerContent): void {
  activeBanner.setValue(content);
}

export function hideSystemBanner(): void {
  activeBanner.setValue(null);
}

export function SystemBanner() {
  const banner = useObservable(activeBanner);

  useEffect(() => {
    if (!banner) return;
    const durationMs = banner.onPress ? NOTIFICATION_DURATION_MS : SMS_DURATION_MS;
    const timer = setTimeout(hideSystemBanner, durationMs);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;

  function handlePress() {
    hideSystemBanner();
    banner?.onPress?.();
  }

  return (
    <div key={banner.body} className="banner" role="status" data-testid="system-banner">
      <p>
        <strong>{banner.title}</strong>
        {banner.body}
      </p>
      <button onClick={handlePress}>{banner.onPress ? 'Open' : 'Hide'}</button>
    </div>
  );
}
