import type { AppDriver } from './appDriver';

/** Scrolls until the heading named `name` is at the top of its scroll view. */
export async function scrollToHeading(app: AppDriver, name: string) {
  await app.page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}
