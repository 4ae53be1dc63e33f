export interface OpenInAppProps {
  linkToken: string;
}

/** The web twin offers to pass a sign-in link on to the phone app. This is that app. */
export function OpenInApp(_props: OpenInAppProps): null {
  return null;
}
