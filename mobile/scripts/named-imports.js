/**
 * A Babel plugin that turns `import * as z` and `z.string` into `import { string }`.
 * Metro's tree shaking keeps all of a module that is imported by its namespace, as zod's docs and zod itself do.
 */
module.exports = ({ types }) => ({
  visitor: {
    Program(program) {
      for (const declaration of program.get('body')) {
        const [namespace] = declaration.isImportDeclaration() ? declaration.node.specifiers : [];
        if (!types.isImportNamespaceSpecifier(namespace)) continue;
        const uses = program.scope
          .getBinding(namespace.local.name)
          .referencePaths.map((reference) => reference.parentPath)
          .filter((use) => !use.isTSQualifiedName());
        // `export { z }` would count as a use of the export that has the same name.
        if (uses.some((use) => use.isExportSpecifier())) program.scope.rename(namespace.local.name);
        const isNamed = (use) => use.isMemberExpression({ computed: false }) && use.node.property.name !== 'default';
        if (uses.length === 0 || !uses.every(isNamed)) continue;

        const locals = new Map();
        for (const use of uses) {
          const { name } = use.node.property;
          if (!locals.has(name)) locals.set(name, program.scope.generateUid(name));
          use.replaceWith(types.identifier(locals.get(name)));
        }
        declaration.node.specifiers = [...locals].map(([name, local]) =>
          types.importSpecifier(types.identifier(local), types.identifier(name)),
        );
      }
      program.scope.crawl();
    },
  },
});
