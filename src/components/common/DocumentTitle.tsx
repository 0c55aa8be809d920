/** Names the browser tab on the web. A phone has no document title. */
export function DocumentTitle(_props: { title: string }): null {
  return null;
}
