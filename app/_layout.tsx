import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { Gate } from '@/components/shell/Gate';
import { Routes } from '@/components/shell/Routes';
import { Shell } from '@/components/shell/Shell';

/** Puts the list under any address that the app opens at, so that Back always has somewhere to go. */
export const unstable_settings = { anchor: 'index' };

/** Replacing the route mounts the layout afresh, at the list and not at the screen that failed. */
export function ErrorBoundary(): ReactNode {
  return (
    <Shell>
      <DeadEnd reason="crash" onPress={() => router.replace('/')} />
    </Shell>
  );
}

export default function Layout(): ReactNode {
  return (
    <Shell>
      <Gate>
        <Routes />
      </Gate>
    </Shell>
  );
}
