import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/ui/shell/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="link" />;
}
