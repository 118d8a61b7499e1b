// The part of ESLint's config that keeps what users read in the catalogs, and following a change of language.
import lingui from 'eslint-plugin-lingui';

const NOT_TEXT = {
  ignore: [
    // Identifiers, paths, CONSTANTS, and names such as StoreReport, America/Denver and Content-Type.
    '^[^A-Z\\s]\\S*$',
    '^[^a-z]+$',
    '^[A-Z][a-z]+([A-Z/_]|-[A-Z])\\S*$',
    '^(Store Staff|Bearer)$',
    // SQL, CSS and HTTP headers.
    '^(\\S+ as \\w+|is not|not in)$',
    '\\dpx|(rgba?|gradient)\\(|display-mode',
    '^(allow-|default-src|attachment;)|max-age=|charset=',
  ],
  ignoreNames: ['name', 'screen', 'initialRouteName', 'underTab'],
  ignoreFunctions: [
    'saying',
    '{navigate,navigation.*,*.navigate}',
    // For whoever runs the server or writes a program against it.
    '{log.*,*.log.*}',
    '{record,*.describe,allowing,addWritingRoutes,for{Anyone,Users,Members,Managers,Writers}}',
  ],
};

const MARKER = 'CallExpression[callee.name=/^(t|msg|saying)$/]';
const TABLE = '/^(messages|moneyProblems|errorCatalog|[a-z]\\w+Labels)$/';
const TEXT_PROP = '/^(label|title|subtitle|message|hint|placeholder|aria-label)$/';
const AT_TOP_LEVEL = ':not(:function *)';

const refuse = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));

export const catalogRules = {
  files: [
    'app/src/**/*.{js,jsx}',
    'core/**/*.js',
    'server/{features,http,mail}/**/*.js',
    'server/db/paging.js',
  ],
  ignores: [
    '**/*.test.*',
    '**/{testing/**,styles.js,theme.js}',
    'core/language.js',
    // The command line, logs, crash reports and CSV files stay in English.
    'server/features/{backups,check,housekeeping}/**',
    'server/features/exports/*{sheet,Sheet}*.js',
    'server/mail/outbox.js',
    'app/src/device/crashReportsSentry.js',
    // Only SQL.
    'server/features/**/{rows,writtenRows}.js',
  ],
  plugins: { lingui },
  rules: {
    'lingui/no-unlocalized-strings': ['error', NOT_TEXT],
    'no-restricted-syntax': [
      'error',
      // Lingui's rule takes a lone lower-case word for an identifier, and does not look into markup.
      ...refuse(
        'Put the whole sentence in t().',
        'JSXText[value=/^\\W*[a-z]+\\W*$/]',
        `:matches(JSXAttribute[name.name=${TEXT_PROP}], Property[key.name=${TEXT_PROP}]) > Literal[raw=/^.[a-z]+\\W$/]`,
        ':not(TaggedTemplateExpression) > TemplateLiteral > TemplateElement[value.raw=/^\\W* \\W*(?!as )[a-z]+\\W*$|^\\W*(?!as )[a-z]+\\W* \\W*$/]',
        'Literal[value=/^ \\W*[a-z]+\\W*$|^\\W*[a-z]+\\W* $/]',
        'TaggedTemplateExpression[tag.name="html"] > * > TemplateElement[value.raw=/(^|>)[^<>{};="]*[A-Za-z][a-z][^<>{};="]*(<|$)/]',
        `TaggedTemplateExpression[tag.name="html"] Literal[value=/^[A-Z][a-z]/]:not(${MARKER} > *)`,
      ),
      ...refuse(
        'Give the English as one plain string, with {placeholders} for its values.',
        `${MARKER}[arguments.0.type!="Literal"]`,
      ),
      ...refuse(
        'This would keep the language in which the module loaded. Use msg(), or read it in a function.',
        `CallExpression[callee.name="t"]${AT_TOP_LEVEL}`,
        `MemberExpression[object.name=${TABLE}]${AT_TOP_LEVEL}`,
        `SpreadElement[argument.name=${TABLE}]${AT_TOP_LEVEL}`,
        `CallExpression[arguments.0.name=${TABLE}][callee.property.name!="keys"]${AT_TOP_LEVEL}`,
      ),
      ...refuse(
        'Use memoPerLanguage from @/hooks/language.',
        'ImportDeclaration[source.value="react"] > ImportSpecifier[imported.name="memo"]',
      ),
    ],
  },
};

export const convertedFolders = catalogRules.files;
