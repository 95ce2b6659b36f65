import type {components, paths} from './schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'delete';

/** Every operation of the OpenAPI file, such as `'GET /parcels/{id}'`. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends object
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> =
  R extends `${infer M} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<M> & Method]
    : never;

type JsonContent<Message> = Message extends {
  content: {'application/json': infer Json};
}
  ? Json
  : void;

export type RequestBody<R extends Route> =
  Operation<R> extends {requestBody?: infer Body}
    ? Body extends {content: {'multipart/form-data': unknown}}
      ? FormData
      : JsonContent<Body>
    : never;

export type RequestQuery<R extends Route> =
  Operation<R> extends {parameters: {query?: infer Query}} ? Query : never;

export type ResponseBody<R extends Route> =
  Operation<R> extends {responses: infer Responses}
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;

export interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}
