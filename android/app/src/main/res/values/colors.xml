<resources>
    <color name="brand">#2563EB</color>
    <color name="accent">@color/brand</color>
    <color name="page">#F9FAFB</color>
    <color name="launch_background">@color/brand</color>
</resources>
