export interface OpenInAppProps {
  page: 'sign-in' | 'join';
  query: Record<string, string>;
}

/** The web twin offers to pass a link on to the phone app. This is that app. */
export function OpenInApp(_props: OpenInAppProps): null {
  return null;
}
