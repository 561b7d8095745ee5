import { serveBuild } from "../../../dev/cli/serveBuild";

/** The tests run on the production build, unless `LACEUP_URL` points them at a running `npm run dev`. */
export default async function globalSetup() {
  if (process.env.LACEUP_URL) return undefined;
  const { url, close } = await serveBuild();
  process.env.LACEUP_URL = url;
  return close;
}
