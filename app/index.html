<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="light dark" />
        <meta name="theme-color" content="#f7f4ef" media="(prefers-color-scheme: light)" />
        <meta name="theme-color" content="#15130f" media="(prefers-color-scheme: dark)" />

        <link rel="icon" href="/assets/favicon.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }

            body {
                overflow: hidden;
                background: light-dark(#f7f4ef, #15130f);
            }

            #root {
                display: flex;
            }

            /* Manrope's ligatures would show 501(c)(3) with a copyright sign. */
            * {
                font-variant-ligatures: no-common-ligatures !important;
            }

            :focus-visible {
                outline: 2px solid light-dark(#0066ff, #7fa9ff);
                outline-offset: 2px;
            }

            /* A heading that takes the focus for screen readers is no control. */
            [role="heading"]:focus-visible {
                outline: none;
            }

            @media (prefers-reduced-motion: reduce) {
                :not([role="progressbar"] *) {
                    animation-duration: 0s !important;
                    transition-duration: 0s !important;
                }
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript.</noscript>
        <div id="root"></div>
        <script type="module" src="/index.ts"></script>
    </body>
</html>
