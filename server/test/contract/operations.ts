import { randomUUID } from 'node:crypto';
import document from '../../openapi.json' with { type: 'json' };
import { readBody } from '../support/client.js';
import {
  addItems,
  addStore,
  createDraft,
  createImage,
  createStaff,
  createWonCoupon,
  redeemCoupon,
  uploadImage,
} from '../support/fixtures.js';

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    access: operation['x-access'],
    parameters: operation.parameters ?? [],
    bodySchema: operation.requestBody?.content['application/json']?.schema,
  })),
);

/** A brand with one of each resource, its people, and a real value for each parameter name. */
export async function createWorld(server) {
  const won = await createWonCoupon(server);
  const { owner, buyer, brand, store, campaign, coupon } = won;
  const [staff, draft, otherStore, redemption, imageUrl] = await Promise.all([
    createStaff(server, store.id),
    createDraft(server, won),
    addStore(server, won),
    redeemCoupon(won, coupon),
    uploadImage(owner),
    addItems(server, store.id, [{ name: 'Espresso' }]),
  ]);
  const menuImport = await readBody(
    owner
      .post(`/ai/extract?storeId=${store.id}&language=en`)
      .attach('file', await createImage().png().toBuffer(), 'menu.png'),
  );
  const [ids] = await server.query(
    `WITH invoice AS (
       INSERT INTO invoices (brand_id, month, currency, amount_minor, redemption_count, issued_at)
       VALUES ($1, '2027-02-01', 'TND', 300, 1, now()) RETURNING id
     )
     SELECT (SELECT id FROM invoice) AS "invoiceId", (SELECT id FROM staff_members WHERE store_id = $2) AS "staffId",
       (SELECT id FROM catalogue_items WHERE store_id = $2) AS "itemId", (SELECT play_id FROM coupons WHERE id = $3) AS "playId"`,
    [brand.id, store.id, coupon.id],
  );
  const values = {
    ...ids,
    brandId: brand.id,
    storeId: store.id,
    storeIds: store.id,
    sourceStoreId: otherStore.id,
    campaignId: campaign.id,
    draftId: draft.id,
    catalogueItemId: ids.itemId,
    couponId: coupon.id,
    redemptionId: redemption.id,
    importId: menuImport.id,
    qrSlug: store.qrSlug,
    fileName: imageUrl.split('/').at(-1),
    mediaUrl: imageUrl,
    logoUrl: imageUrl,
    imageUrl,
    code: coupon.code6,
    email: 'new@example.com',
    recipient: staff.handle,
    handle: `user${Date.now()}`,
    country: 'TN',
    currency: 'TND',
    lat: store.lat,
    lng: store.lng,
    barcode: '4006381333931',
    cursor: '',
  };
  return { owner, buyer, staff, values };
}

function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return resolveSchema(variants.find(({ type }) => type !== 'null'));
  if (!schema.allOf) return schema;
  const parts = schema.allOf.map(resolveSchema);
  return { ...parts[0], properties: Object.assign({}, ...parts.map(({ properties }) => properties)) };
}

/** A value that the schema accepts, with every optional field present. `values` supplies those that must be real. */
export function createExample(schemaOrReference, values, name = '') {
  const schema = resolveSchema(schemaOrReference);
  const [type] = [schema.type].flat();
  if (type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, property]) => [
        key,
        createExample(property, values, key),
      ]),
    );
  }
  if (type === 'array')
    return Array.from({ length: schema.minItems || 1 }, () => createExample(schema.items, values, name));
  if (name in values) return values[name];
  if (schema.enum) return schema.enum[0];
  if (type === 'boolean') return true;
  if (type !== 'string') return Math.max(1, schema.minimum ?? 1);
  return { uuid: randomUUID(), 'date-time': '2027-06-01T00:00:00Z' }[schema.format] ?? 'example';
}

/** Valid input for an operation, as `{ path, query, body }`. */
export function createInput({ name, parameters, bodySchema }, worldValues) {
  const isForDraft = ['PUT /campaigns/{campaignId}', 'DELETE /campaigns/{campaignId}'].includes(name);
  const values = isForDraft ? { ...worldValues, campaignId: worldValues.draftId } : worldValues;
  const createParameters = (location) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map((parameter) => [parameter.name, createExample(parameter.schema, values, parameter.name)]),
    );
  return {
    path: createParameters('path'),
    query: createParameters('query'),
    body: bodySchema && createExample(bodySchema, values),
  };
}

export function sendOperation(client, { method, path }, input) {
  const encodeValue = (value) => encodeURIComponent(String(value).toWellFormed());
  const filledPath = path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(input.path[name]));
  const queryPairs = Object.entries(input.query).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeValue(item)}`),
  );
  return client[method](`${filledPath}?${queryPairs.join('&')}`, input.body);
}
