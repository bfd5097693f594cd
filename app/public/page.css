html,
body,
#root {
    height: 100%;
}

body {
    overflow: hidden;
    background: light-dark(#f9fafb, #0f172a);
}

#root {
    display: flex;
}

:focus-visible {
    outline: 2px solid light-dark(#595cf0, #a5a8f8);
    outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
    :not([role="progressbar"] *) {
        animation-duration: 0s !important;
        transition-duration: 0s !important;
    }
}
