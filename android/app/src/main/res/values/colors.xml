<resources>
    <color name="page">#F0F0F0</color>
    <color name="brand">#0063F8</color>
    <color name="link">#004FC6</color>
</resources>
