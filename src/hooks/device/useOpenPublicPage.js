import { useServices } from './services';

/** Returns a function that opens the server's 'privacy', 'terms' or 'support' page. */
export function useOpenPublicPage() {
  const { browser, config } = useServices();
  return (pageName) => browser.openPage(`${config.apiUrl}/${pageName}`);
}
