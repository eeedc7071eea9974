import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';

import { formatTimeLeft } from '../../lib/format/dates';
import Badge from '../ui/Badge';

const TICK_INTERVAL_MS = 60_000;

/** "6 h left" until the instant `deadline`, kept current while it is on screen. */
export default function TimeLeftBadge({ deadline }) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <Badge tone="warning" icon={Clock} label={formatTimeLeft(deadline, now)} />;
}
