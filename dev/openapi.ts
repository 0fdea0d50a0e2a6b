import { writeFileSync } from "node:fs";
import * as z from "zod";
import { version } from "@/package.json";
import { subjects } from "@/server/subjects";
import type { Endpoint } from "@/shared/core/endpoint";
import { errorBodySchema } from "@/shared/core/refusal";

const OUTPUT_PATH = "docs/openapi.json";
const BINARY_SCHEMA = { type: "string", contentMediaType: "application/octet-stream" };
const IDEMPOTENCY_KEY = { name: "Idempotency-Key", in: "header", schema: { type: "string", maxLength: 200 } };

function toJsonSchema(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: "any",
    // These keywords only restate `format` and `type`, and would double the document's size.
    override({ jsonSchema: node }) {
      if (node.format) delete node.pattern;
      if (node.minimum === Number.MIN_SAFE_INTEGER) delete node.minimum;
      if (node.maximum === Number.MAX_SAFE_INTEGER) delete node.maximum;
    },
  });
  return jsonSchema;
}

function describeParameters(location: "path" | "query", schema?: z.ZodType): object[] {
  const { properties = {}, required = [] } = schema ? toJsonSchema(schema, "input") : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeRequestBody({ body, files }: Endpoint): object | undefined {
  const schema = body && toJsonSchema(body, "input");
  if (!files) return schema && { content: { "application/json": { schema } } };
  const file = { type: "array", items: BINARY_SCHEMA, minItems: files.least, maxItems: files.most };
  const formSchema = { ...schema, type: "object", properties: { ...schema?.properties, file } };
  return { content: { "multipart/form-data": { schema: formSchema } } };
}

function describeSuccessResponse({ output, creates }: Endpoint): object {
  if (!output) return { 204: { description: "No content" } };
  if (output === "file")
    return { 200: { description: "A file", content: { "*/*": { schema: BINARY_SCHEMA } } } };
  const content = { "application/json": { schema: toJsonSchema(output, "output") } };
  return creates ? { 201: { description: "Created", content } } : { 200: { description: "OK", content } };
}

function describeOperation(endpoint: Endpoint): object {
  const isPublic = endpoint.access === "public";
  return {
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: isPublic ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters("path", endpoint.params),
      ...describeParameters("query", endpoint.query),
      ...(endpoint.creates && !isPublic ? [IDEMPOTENCY_KEY] : []),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: { ...describeSuccessResponse(endpoint), default: { $ref: "#/components/responses/error" } },
  };
}

const paths: Record<string, object> = {};
for (const { endpoint } of subjects.flatMap(({ routes }) => routes)) {
  const path = endpoint.path.replace(/:(\w+)/g, "{$1}");
  paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
}

const document = {
  openapi: "3.1.0",
  info: { title: "Opora API", version },
  servers: [{ url: "/api" }],
  paths,
  components: {
    securitySchemes: { accessToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" } },
    responses: {
      error: {
        description: "An error, with its message in the Accept-Language",
        content: { "application/json": { schema: toJsonSchema(errorBodySchema, "output") } },
      },
    },
  },
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(document)}\n`);
