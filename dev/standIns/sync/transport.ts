import type { CreateAxiosDefaults } from "axios";

export type Answer = (request: Request) => Promise<Response>;

/** Settings with which axios hands each request to `answer`. Its time limit applies as usual. */
export const through = (
  answer: Answer,
  baseURL: string = "http://stand-in.invalid",
): CreateAxiosDefaults => ({
  baseURL,
  adapter: "fetch",
  env: { fetch: (request) => answer(request as Request) },
});

export const noConnection = (): Promise<never> => Promise.reject(new TypeError("Failed to fetch"));
