import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from '@/hooks/SessionProvider';
import { DeviceContext } from '@/hooks/useDevice';
import { FilterContext } from '@/hooks/useCatchFilter';
import { createFilterStore } from '@/stores/filterStore';

import {
  openTestAccount,
  type TestAccount,
  type TestAccountOptions,
  type TestApp,
} from './testAccount';

/** Returns the `wrapper` option of `render` and `renderHook` for an app that is already open. */
export function createAppWrapper({
  device,
  sessionStore,
}: TestApp): (props: { children: ReactNode }) => ReactElement {
  const filterStore = createFilterStore();
  return function AppWrapper({ children }) {
    return (
      <DeviceContext value={device}>
        <SessionProvider store={sessionStore}>
          <SafeAreaProvider>
            <FilterContext value={filterStore}>
              <NavigationContainer>{children}</NavigationContainer>
            </FilterContext>
          </SafeAreaProvider>
        </SessionProvider>
      </DeviceContext>
    );
  };
}

export async function renderWithAccount(
  element: ReactElement,
  options?: TestAccountOptions,
): Promise<TestAccount> {
  const testAccount = await openTestAccount(options);
  await render(element, { wrapper: createAppWrapper(testAccount) });
  return testAccount;
}
