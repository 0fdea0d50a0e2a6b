import { AxiosError } from "axios";
import type { User } from "@/shared/accounts";
import { type Answer, type Endpoint, type Received, type Sent, TODAY_HEADER } from "@/shared/core/endpoint";
import { type Language, languageOf } from "@/shared/core/language";
import { receive } from "@/shared/core/receive";
import { found, Refusal, signedOut, wrongRole } from "@/shared/core/refusal";

type FakeCall<E extends Endpoint = Endpoint> = Received<E> & {
  api: FakeApi;
  user: User;
  today: string;
  language: Language;
  files: unknown[];
};

export function fakeRoute<E extends Endpoint>(endpoint: E, handle: (call: FakeCall<E>) => Answer<E>) {
  return { endpoint, handle, pattern: new RegExp(`^${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`) };
}

/** Returns the caller's row `params.id` of `tableName`, or throws a 404 error. */
export function getOwnRow<Row>({ api, user, params }, tableName: string): Row {
  return found(api.rowsOf(tableName, user.id).find(({ id }) => id === params.id));
}

/** The API's routes over Maps. It calls the rules in shared/ and repeats none. */
export class FakeApi {
  /** The movable clock. */
  today = "2027-01-07";
  /** Makes every call fail this way until it is cleared. */
  outage?: "unreachable" | "server";
  /** "METHOD /path" of each call that the app made. */
  calls: string[] = [];
  private tables = new Map();
  private routes;

  constructor(routes: ReturnType<typeof fakeRoute>[]) {
    this.routes = routes;
  }

  get now() {
    return `${this.today}T09:00:00.000Z`;
  }

  table<Row>(name: string): Map<string, Row> {
    if (!this.tables.has(name)) this.tables.set(name, new Map());
    return this.tables.get(name);
  }

  /** A user's rows of a table, oldest first. */
  rowsOf<Row>(name: string, userId: string): Row[] {
    return [...this.table<Row & { userId: string }>(name).values()].filter((row) => row.userId === userId);
  }

  /** Calls a route directly, to set a test up or to act as an adviser. */
  call<E extends Endpoint>(
    user: User | undefined,
    endpoint: E,
    input: Partial<Sent<E>> = {},
    language: Language = "en",
    files: unknown[] = [],
  ): Answer<E> {
    if (endpoint.access !== "public" && !user) throw signedOut();
    if (endpoint.access === "adviser" && user.role !== "adviser") throw wrongRole();
    const { handle } = this.routes.find((route) => route.endpoint === endpoint);
    const answer = handle({
      ...receive(endpoint, input),
      api: this,
      user,
      today: this.today,
      language,
      files,
    });
    return typeof endpoint.output === "object" ? endpoint.output.parse(answer) : answer;
  }

  /** What the app's HTTP client is handed in place of the network. */
  adapter = async (config) => {
    const { pathname, searchParams } = new URL(config.url, "http://fake");
    const method = config.method.toUpperCase();
    const route = this.routes.find(
      ({ endpoint, pattern }) => endpoint.method === method && pattern.test(pathname),
    );
    if (!route) console.error(`The fake API has no route for ${method} ${pathname}`);
    this.calls.push(`${method} ${pathname}`);

    const reply = (status, data) => ({ status, data, config, headers: { [TODAY_HEADER]: this.today } });
    const failure = (response?) => new AxiosError("Request failed", undefined, config, undefined, response);
    if (this.outage) throw failure(this.outage === "server" ? reply(500, {}) : undefined);

    const userId = this.table<string>("accessTokens").get(
      config.headers.authorization?.replace("Bearer ", ""),
    );
    const form = route.endpoint.files && config.data;
    const input = {
      params: route.pattern.exec(pathname).groups,
      query: Object.fromEntries(searchParams),
      body: form
        ? Object.fromEntries([...form.entries()].filter(([name]) => name !== "file"))
        : config.data && JSON.parse(config.data),
    };
    try {
      const language = languageOf(config.headers["accept-language"]);
      return reply(
        200,
        this.call(
          this.table<User>("users").get(userId),
          route.endpoint,
          input,
          language,
          form?.getAll("file"),
        ),
      );
    } catch (error) {
      if (error instanceof Refusal)
        throw failure(reply(error.status, error.toBody(languageOf(config.headers["accept-language"]))));
      console.error(error);
      throw error;
    }
  };
}
