/** What changed in the engine: the answers of one of the API's routers that change often, or all answers. */
export type Topic = 'scan' | 'plan' | 'runs' | 'all';
