import {
  CamelCasePlugin,
  PostgresQueryCompiler,
  type IdentifierNode,
  type PluginTransformQueryArgs,
  type RootOperationNode,
} from 'kysely';

/** Maps result rows only. The base class also copies the tree of every query and subquery. */
class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  convertToSnakeCase(name: string): string {
    return this.snakeCase(name);
  }
}

export const camelCaseResultPlugin = new CamelCaseResultPlugin();

/** Converts identifiers to snake_case while it writes the SQL. */
export class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  readonly #identifiersByName = new Map<string, string>();

  protected override visitIdentifier({ name }: IdentifierNode): void {
    let identifier = this.#identifiersByName.get(name);
    if (identifier === undefined) {
      identifier = `"${this.sanitizeIdentifier(camelCaseResultPlugin.convertToSnakeCase(name))}"`;
      this.#identifiersByName.set(name, identifier);
    }
    this.append(identifier);
  }
}
