const babel = require('babel-jest').createTransformer();
const { transformSync } = require('esbuild');

/** Compiles Node's tests with esbuild, as the released command is. Only Babel can move a `jest.mock` above the imports. */
exports.process = (source, sourcefile, options) =>
    source.includes('jest.mock(')
        ? babel.process(source, sourcefile, options)
        : transformSync(source, { sourcefile, loader: 'ts', format: 'cjs', sourcemap: 'both' });
