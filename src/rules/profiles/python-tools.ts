import { CACHE } from '../places';
import type { Rule } from '../rule';

const PKGS = '~/{miniconda3,anaconda3,miniforge3,mambaforge,micromamba,.conda}/pkgs';

export const PYTHON_TOOL_RULES: Rule[] = [
  {
    id: 'conda-archives',
    name: 'conda',
    kind: 'downloads',
    consequence: 'installed_unaffected',
    paths: [`${PKGS}/{*.conda,*.tar.bz2,cache}`, '$CONDA_PKGS_DIRS/{*.conda,*.tar.bz2,cache}'],
    takes: 'both',
    row: 'shared',
    example: ['miniconda3/pkgs/numpy-1.26.4-py312.conda', 'miniconda3/envs'],
  },
  {
    id: 'conda-extracted',
    name: 'conda',
    kind: 'package_cache',
    consequence: 'tool_cleans',
    paths: [`${PKGS}/*-#*`, '$CONDA_PKGS_DIRS/*-#*'],
    row: 'shared',
    report: 'conda clean --packages',
    example: ['miniforge3/pkgs/numpy-1.26.4-py312', 'miniforge3/conda-meta'],
  },
  {
    id: 'pixi-cache',
    name: 'Pixi',
    kind: 'package_cache',
    consequence: 'packages_download',
    paths: [
      `${CACHE}/rattler/cache`,
      '$PIXI_CACHE_DIR/{pkgs,repodata}',
      '$RATTLER_CACHE_DIR/{pkgs,repodata}',
    ],
    programs: ['pixi'],
    example: ['.cache/rattler/cache', '.pixi/envs'],
  },
  {
    id: 'pyenv-downloads',
    name: 'pyenv',
    kind: 'downloads',
    consequence: 'installed_unaffected',
    paths: ['~/.pyenv/cache/*', '$PYENV_ROOT/cache/*'],
    takes: 'both',
    example: ['.pyenv/cache/Python-3.11.9.tar.xz', '.pyenv/shims'],
  },
  {
    id: 'pyenv-versions',
    name: 'Python',
    kind: 'versions',
    consequence: 'version_gone',
    paths: ['~/.pyenv/versions/*', '$PYENV_ROOT/versions/*'],
    keeps: { namedIn: ['../../version'] },
    restore: 'pyenv install {name}',
    example: ['.pyenv/versions/3.9.18', '.pyenv/plugins'],
  },
  {
    id: 'pre-commit-cache',
    name: 'pre-commit',
    kind: 'environments',
    consequence: 'made_again',
    paths: ['~/.cache/pre-commit/{repo*,db.db}', '$PRE_COMMIT_HOME/{repo*,db.db}'],
    takes: 'both',
    row: 'whole',
    restore: 'pre-commit install-hooks',
    example: ['.cache/pre-commit/repo4k2x', '.cache/pre-commit/patch1700000000-42'],
  },
  {
    id: 'pyinstaller-cache',
    name: 'PyInstaller',
    kind: 'build_cache',
    consequence: 'slower_build',
    paths: [
      '~/{Library/Application Support,.cache}/pyinstaller/bincache*',
      '$PYINSTALLER_CONFIG_DIR/pyinstaller/bincache*',
    ],
    example: ['.cache/pyinstaller/bincache00py31264bit', '.cache/pyinstaller/hooks'],
  },
];
