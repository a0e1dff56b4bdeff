import type { Rule } from '../rule';

export const GUESS_RULES: Rule[] = [
  {
    id: 'tagged-cache',
    name: '',
    kind: 'tagged_caches',
    consequence: 'tagged_as_cache',
    paths: ['CACHEDIR.TAG/..'],
    isGeneric: true,
    isUnproven: true,
    says: { file: 'CACHEDIR.TAG', text: /^Signature: 8a477f597d28d172789f06886806bc55/ },
    except: /\/(\.cache|Library\/Caches)$/,
    precious: ['deploy/*-keypair.json'],
    example: ['render/tiles', 'render/scenes'],
  },
  {
    id: 'looks-like-cache',
    name: '',
    kind: 'cache_folders',
    consequence: 'unknown_cache',
    paths: ['**/{c,C}ache{,s}'],
    isGeneric: true,
    isUnproven: true,
    except: /\/(Library\/Caches|\.var\/app\/[^/]+\/cache)$/,
    example: ['.toolbox/cache', '.toolbox/projects'],
  },
];
